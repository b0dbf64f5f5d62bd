import type { Exam } from '../../services/api/types';

export function getDomainName(exam: Exam, domainId: string): string {
  return exam.domains.find(({ id }) => id === domainId)?.shortName ?? domainId;
}

/** Only then does a section's minimum apply to a domain's bar. */
export function hasOneDomainPerSection(exam: Exam): boolean {
  return exam.sections.length === exam.domains.length;
}

/** A section with one domain takes that domain's name, which is the one on its bar. */
export function getSectionName(exam: Exam, sectionCode: string): string {
  const name = hasOneDomainPerSection(exam)
    ? exam.domains.find(domain => domain.sectionCode === sectionCode)?.shortName
    : exam.sections.find(section => section.code === sectionCode)?.name;
  return name ?? sectionCode;
}
