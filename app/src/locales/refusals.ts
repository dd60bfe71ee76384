import { type RefusalReason, REFUSALS } from '@university-staff/core/contract';
import { wording } from './wording';

/** The contract already words every refusal in English. */
const english = Object.fromEntries(
  Object.entries(REFUSALS).map(([reason, [, message]]) => [reason, message]),
);

export const refusals = wording(english as Record<RefusalReason, string>, {
  invalid: 'La solicitud no es válida',
  unauthenticated: 'Primero inicia sesión',
  bad_credentials: 'Usuario o contraseña incorrectos',
  session_expired: 'La sesión expiró',
  forbidden: 'No tienes acceso a esto',
  not_staff: 'No es una cuenta del personal',
  not_enrolled: 'Sin inscripción en esta clase',
  not_found: 'No se encontró',
  unknown_code: 'Código desconocido',
  not_published: 'Menú aún no publicado',
  outside_window: 'La asistencia se abre 10 minutos antes del bloque y dura hasta su término',
  not_open: 'La asistencia no se ha abierto',
  already_closed: 'La asistencia ya está cerrada',
  holiday: 'No hay asistencia en un feriado',
  cancelled: 'Esta clase fue suspendida',
  edit_window_closed: 'Este registro ya no se puede editar',
  full: 'No quedan cupos',
  already_exists: 'Esto ya existe',
  confirm_removals: 'Esta importación elimina muchos datos; confírmalo para continuar',
  code_expired: 'Código vencido',
  activity_ended: 'Esta actividad ya terminó',
  too_large: 'La solicitud es demasiado grande',
  import_invalid: 'Los archivos tienen problemas; no se importó nada',
  too_many_attempts: 'Demasiados intentos; prueba de nuevo en unos minutos',
  alert_limit: 'Una sección puede recibir 10 avisos al día',
  internal: 'El servidor falló; inténtalo de nuevo',
  unavailable: 'El servidor está ocupado o reiniciándose; inténtalo de nuevo',
  directory_unavailable: 'El directorio de la universidad no responde; inténtalo de nuevo',
});
