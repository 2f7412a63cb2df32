import {StyleSheet, View} from 'react-native';

import {
  Card,
  MemberAvatar,
  Row,
  Stack,
  StatusLabel,
  Text,
  useFormatters,
} from '../../components';

export function ReviewHeader({review}) {
  const {formatDateRange} = useFormatters();
  return (
    <Card>
      <Stack gap="md">
        <Row gap="md" align="flex-start">
          <MemberAvatar name={review.memberName} size="large" />
          <View style={styles.name}>
            <Text variant="header">{review.memberName}</Text>
            <Text variant="secondary">{review.cycleName}</Text>
          </View>
        </Row>
        <Row justify="space-between" wrap>
          <Text variant="secondary">
            {formatDateRange(review.periodStart, review.periodEnd, 'short')}
          </Text>
          <StatusLabel kind="reviewStatus" value={review.status} />
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({name: {flex: 1}});
