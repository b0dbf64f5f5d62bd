import i18next from 'i18next';

import type { Exam } from '../../services/api/types';

/** Returns the name of a section's paper, or of the full mock without a `sectionCode`. */
export function getPaperName(exam: Exam, sectionCode?: string | null): string {
  const section = exam.sections.find(({ code }) => code === sectionCode);
  return section?.name ?? i18next.t('mock.fullName', { ns: 'tests' });
}
