import { DIARY_LEGAL_NOTICE } from '../../utils/diaryLabels';
import { Icon, Row, Text } from '../ui';

export function DiaryLegalNotice() {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name="information-outline" size={18} color="secondary" />
      <Text variant="meta" color="secondary">
        {DIARY_LEGAL_NOTICE}
      </Text>
    </Row>
  );
}
