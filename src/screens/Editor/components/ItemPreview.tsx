import type { ReactElement } from 'react';

import { Badge } from '../../../components/atoms/Badge';
import {
  QuestionView,
  type QuestionViewProps,
} from '../../../components/organisms/question/QuestionView';
import type { ItemContent } from '../../../services/api/editorApi';
import type { Exam } from '../../../services/api/types';

interface ItemPreviewProps extends Pick<
  QuestionViewProps,
  'draft' | 'onChangeDraft' | 'submittedAnswer' | 'tags'
> {
  exam: Exam;
  content: ItemContent;
}

export function ItemPreview({ exam, content, tags, ...viewProps }: ItemPreviewProps): ReactElement {
  const domain = exam.domains.find(({ id }) => id === content.domainId);
  return (
    <QuestionView
      {...viewProps}
      item={{ ...content, id: 'preview' }}
      calculator={domain?.calculator}
      hasLabValues={exam.hasLabValues}
      tags={
        <>
          {tags}
          {domain && <Badge label={domain.shortName} />}
        </>
      }
    />
  );
}
