import { useTranslation } from 'react-i18next';
import type { ZodError } from 'zod';

/** Words a schema's complaint about one text field. An empty field is only blamed once the form was submitted. */
export function useTextErrors(error: ZodError | undefined, wasSubmitted: boolean) {
  const { t } = useTranslation();
  return (field: string) => {
    const issue = error?.issues.find(({ path }) => path[0] === field);
    if (issue?.code === 'too_big') return t('common.tooLong', { limit: Number(issue.maximum) });
    if (!issue || !wasSubmitted) return undefined;
    return t(issue.code === 'too_small' ? 'common.required' : 'common.refusal.invalid');
  };
}
