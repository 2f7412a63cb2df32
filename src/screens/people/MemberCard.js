import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {
  Card,
  MemberAvatar,
  StatusLabel,
  Text,
  useEnums,
} from '../../components';
import {spacing} from '../../theme';

export function MemberCard({member}) {
  const {getEnumLabel} = useEnums();
  const navigation = useNavigation();

  return (
    <Card
      style={styles.card}
      onPress={() =>
        navigation.navigate('MemberProfile', {memberId: member.id})
      }>
      <MemberAvatar name={member.displayName} size="large" />
      <View style={styles.texts}>
        <Text variant="title" numberOfLines={2}>
          {member.displayName}
        </Text>
        {member.status === 'active' ? (
          <Text variant="secondary">{getEnumLabel('role', member.role)}</Text>
        ) : (
          <StatusLabel kind="memberStatus" value={member.status} />
        )}
        {member.team ? (
          <Text variant="caption" numberOfLines={2}>
            {member.team}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  texts: {gap: 2},
});
