import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';

import { Card } from '../../components/atoms/Card';
import { Icon } from '../../components/atoms/Icon';
import { Pressable } from '../../components/atoms/Pressable';
import { Row } from '../../components/atoms/Row';
import { Text } from '../../components/atoms/Text';
import { convertMarkdownToText } from '../../components/organisms/markdown/convertMarkdownToText';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { PracticeParamList } from '../../navigation/routes/practiceRoutes';
import { DomainBadge } from './DomainBadge';

interface QuestionCardProps {
  question: PracticeParamList['QuestionDetail'];
  /** Follows the stem in the accessible name, in place of `badge` and `children`. */
  description: string;
  badge: ReactNode;
  children?: ReactNode;
}

/** A list entry that previews a question and opens it. */
export function QuestionCard({
  question,
  description,
  badge,
  children,
}: QuestionCardProps): ReactElement {
  const navigation = useRootNavigation();
  const stem = convertMarkdownToText(question.item.stem);
  return (
    <Pressable
      label={`${stem} ${description}`}
      onPress={() => navigation.navigate('QuestionDetail', question)}
    >
      <Card>
        <Row>
          <Row shouldWrap isFlexible>
            <DomainBadge domainId={question.item.domainId} />
            {badge}
          </Row>
          <Icon icon={ChevronRight} size={18} tone="muted" />
        </Row>
        <Text variant="choice" numberOfLines={3}>
          {stem}
        </Text>
        {children}
      </Card>
    </Pressable>
  );
}
