import {useTranslation} from 'react-i18next';

import {Card, SectionHeader, Stack, Text} from '../../components';

export function CommentsCard({title, comments}) {
  const {t} = useTranslation('reviews');
  const text = comments.trim();
  return (
    <Stack gap="sm">
      <SectionHeader title={title} />
      <Card>
        <Text selectable color={text ? 'text' : 'textTertiary'}>
          {text || t('result.noComments')}
        </Text>
      </Card>
    </Stack>
  );
}
