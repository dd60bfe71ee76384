import { useMutation } from '@tanstack/react-query';
import { courseRoutes } from '@university-staff/core/courses';
import { fold } from '@university-staff/core/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/platform/api';
import { useToday } from '@/platform/clock';
import { useOnline } from '@/platform/connection';
import { errorMessage } from '@/platform/errorMessage';
import { useLanguage } from '@/platform/i18n';
import { Button, IconButton, Notice, Sheet } from '@/ui';
import { type Course, sectionLabels } from '../course';
import { shareFile } from './shareFile';

const FORMATS = [
  { extension: 'xlsx', route: courseRoutes.registerXlsx, icon: 'grid-outline' },
  { extension: 'csv', route: courseRoutes.registerCsv, icon: 'document-text-outline' },
] as const;

export function ExportButton({ course }: { course: Course }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const online = useOnline();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  const exporting = useMutation({
    async mutationFn({ extension, route }: (typeof FORMATS)[number]) {
      const bytes = await call(route, { params: { id: course.id }, query: { language } });
      const name = fold([t('courses.export.fileName'), ...sectionLabels(course), today].join('_'));
      await shareFile(`${name.replace(/[^\w-]/g, '-')}.${extension}`, route.media, bytes);
    },
    onSuccess: () => setIsOpen(false),
  });

  function open() {
    exporting.reset();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton
        variant="secondary"
        icon="download-outline"
        label={t('courses.export.title')}
        onPress={open}
      />
      <Sheet
        visible={isOpen}
        title={t('courses.export.title')}
        message={t('courses.export.hint')}
        onClose={() => setIsOpen(false)}
      >
        {!online && <Notice icon="cloud-offline-outline" message={t('common.needsConnection')} />}
        {online && exporting.error && <Notice tone="danger" message={errorMessage(exporting.error)} />}
        {FORMATS.map((format) => (
          <Button
            key={format.extension}
            variant={format.extension === 'xlsx' ? 'primary' : 'secondary'}
            icon={format.icon}
            label={t(`courses.export.${format.extension}`)}
            busy={exporting.isPending && exporting.variables === format}
            disabled={!online}
            onPress={() => exporting.mutate(format)}
          />
        ))}
      </Sheet>
    </>
  );
}
