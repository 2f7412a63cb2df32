import {StyleSheet, View} from 'react-native';

import {
  MemberAvatar,
  Row,
  StatusLabel,
  Text,
  useIsNarrow,
} from '../../components';

/** The first row of a request's summary card. `request` has `memberName`, `memberTeam` and `status`. */
export function RequesterHeader({request, statusKind}) {
  const isNarrow = useIsNarrow();
  const status = <StatusLabel kind={statusKind} value={request.status} />;
  return (
    <Row gap="md">
      <MemberAvatar name={request.memberName} size="large" />
      <View style={styles.member}>
        <Text variant="title">{request.memberName}</Text>
        {request.memberTeam ? (
          <Text variant="secondary">{request.memberTeam}</Text>
        ) : null}
        {isNarrow ? status : null}
      </View>
      {isNarrow ? null : status}
    </Row>
  );
}

const styles = StyleSheet.create({
  member: {flex: 1},
});
