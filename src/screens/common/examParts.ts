import i18next from 'i18next';

import type { Exam } from '../../services/api/types';

export function getDomainName(exam: Exam, domainId: string): string {
  return exam.domains.find(({ id }) => id === domainId)?.shortName ?? domainId;
}

/** Only then does a section's minimum apply to a domain's bar. */
export function hasOneDomainPerSection(exam: Exam): boolean {
  return exam.sections.length === exam.domains.length;
}

/** A section with one domain takes that domain's name, which is the one on its score. */
export function getSectionName({ domains, sections }: Exam, sectionCode: string): string {
  const [firstDomain, secondDomain] = domains.filter(domain => domain.sectionCode === sectionCode);
  if (firstDomain && !secondDomain) {
    return firstDomain.shortName;
  }
  return sections.find(({ code }) => code === sectionCode)?.name ?? sectionCode;
}

/** Returns the name of a section's paper, or of the full mock without a `sectionCode`. */
export function getPaperName(exam: Exam, sectionCode?: string | null): string {
  const section = exam.sections.find(({ code }) => code === sectionCode);
  return section?.name ?? i18next.t('mock.fullName', { ns: 'tests' });
}
