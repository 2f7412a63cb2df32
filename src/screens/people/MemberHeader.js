import {StyleSheet} from 'react-native';

import {
  Card,
  MemberAvatar,
  Row,
  Stack,
  StatusLabel,
  Text,
} from '../../components';

export function MemberHeader({member}) {
  return (
    <Card>
      <Row gap="lg">
        <MemberAvatar name={member.displayName} size="xlarge" />
        <Stack gap="xs" style={styles.texts}>
          <Text variant="tabTitle">{member.displayName}</Text>
          {member.email ? (
            <Text variant="secondary" selectable>
              {member.email}
            </Text>
          ) : null}
          <StatusLabel kind="memberStatus" value={member.status} />
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({texts: {flex: 1}});
