import type { AlertInput } from '@university-staff/core/alerts';
import type { CourseSection } from '@university-staff/core/courses';
import type { StudentNotifier } from './notifier';

/** Records alerts by their id, and reports each as delivered to all. */
export class MemoryNotifier implements StudentNotifier {
  readonly alerts = new Map<string, AlertInput>();

  constructor(private readonly sections: Pick<CourseSection, 'id' | 'studentIds'>[]) {}

  async send(alert: AlertInput) {
    this.alerts.set(alert.id, alert);
    const targets = this.sections.filter(({ id }) => alert.sectionIds.includes(id));
    const recipients = new Set(targets.flatMap(({ studentIds }) => studentIds)).size;
    return { recipients, delivered: recipients, failed: 0 };
  }
}
