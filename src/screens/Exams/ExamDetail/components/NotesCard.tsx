import type { ReactElement } from 'react';

import { Card } from '../../../../components/atoms/Card';
import { Text } from '../../../../components/atoms/Text';
import { ListItem } from '../../../../components/molecules/ListItem';
import { SectionHeader } from '../../../../components/molecules/SectionHeader';

interface NotesCardProps {
  title: string;
  summary?: string;
  notes: string[];
}

export function NotesCard({ title, summary, notes }: NotesCardProps): ReactElement {
  return (
    <Card>
      <SectionHeader title={title} />
      {summary ? <Text>{summary}</Text> : null}
      {notes.map(note => (
        <ListItem key={note} ordinal={null}>
          <Text tone="muted">{note}</Text>
        </ListItem>
      ))}
    </Card>
  );
}
