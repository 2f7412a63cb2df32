import {StyleSheet} from 'react-native';

import {
  Card,
  MemberAvatar,
  Row,
  Stack,
  StatusLabel,
  Text,
  useIsNarrow,
} from '../../components';

export function MemberHeader({member}) {
  const isNarrow = useIsNarrow();
  return (
    <Card>
      <Row gap={isNarrow ? 'md' : 'lg'} align="flex-start">
        <MemberAvatar
          name={member.displayName}
          size={isNarrow ? 'large' : 'xlarge'}
        />
        <Stack gap="xs" style={styles.texts}>
          <Text variant={isNarrow ? 'header' : 'tabTitle'}>
            {member.displayName}
          </Text>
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
