import {StyleSheet, View} from 'react-native';

import {MemberAvatar, Row, StatusLabel, Text} from '../../components';

/** The first row of a request's summary card. `request` has `memberName`, `memberTeam` and `status`. */
export function RequesterHeader({request, statusKind}) {
  return (
    <Row gap="md">
      <MemberAvatar name={request.memberName} size="large" decorative />
      <View style={styles.member}>
        <Text variant="title">{request.memberName}</Text>
        {request.memberTeam ? (
          <Text variant="secondary">{request.memberTeam}</Text>
        ) : null}
      </View>
      <StatusLabel kind={statusKind} value={request.status} />
    </Row>
  );
}

const styles = StyleSheet.create({
  member: {flex: 1},
});
