import type { Exam } from '../../../services/api/types';

/** One card of the picker: an exam, or a family whose levels are separate exams. */
export interface CatalogEntry {
  name: string;
  exams: [Exam, ...Exam[]];
}

function getSearchText({ name, exams }: CatalogEntry): string {
  const fields = exams.flatMap(exam => [exam.name, exam.code, exam.tagline, exam.field]);
  return [name, ...fields].join(' ').toLowerCase();
}

/** Returns the entries that contain every word of `searchText`, in the order of `exams`. */
export function listCatalogEntries(exams: Exam[], searchText: string): CatalogEntry[] {
  const entries: CatalogEntry[] = [];
  for (const exam of exams) {
    const name = exam.family?.name ?? exam.shortName;
    const familyEntry = entries.find(entry => entry.name === name);
    if (familyEntry) {
      familyEntry.exams.push(exam);
    } else {
      entries.push({ name, exams: [exam] });
    }
  }
  const words = searchText.toLowerCase().split(/\s+/);
  return entries.filter(entry => words.every(word => getSearchText(entry).includes(word)));
}
