import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {matchesSearch, Row, Text, TextField, Touchable} from '../../components';
import {useListTeamsQuery} from '../../services/api';
import {createStyles, MIN_TOUCH_SIZE, radii, spacing} from '../../theme';

const MAX_SUGGESTION_COUNT = 3;

function listSuggestions(teamNames, text) {
  if (teamNames.includes(text)) {
    return [];
  }
  return teamNames
    .filter(name => matchesSearch(name, text))
    .slice(0, MAX_SUGGESTION_COUNT);
}

function SuggestionChip({name, onPress}) {
  const {t} = useTranslation('people');
  const styles = useStyles();
  return (
    <Touchable
      feedback="opacity"
      aria-label={t('form.useTeam', {name})}
      onPress={onPress}
      style={styles.touchArea}>
      <View style={styles.chip}>
        <Text variant="secondaryStrong">{name}</Text>
      </View>
    </Touchable>
  );
}

/** A team is free text, so the names in use are offered to keep one spelling of each. */
export function TeamField() {
  const {t} = useTranslation('people');
  const styles = useStyles();
  const {setValue} = useFormContext();
  const text = useWatch({name: 'team'});
  const teamNames =
    useListTeamsQuery().data?.items.map(team => team.name) ?? [];
  const selectTeam = name =>
    setValue('team', name, {shouldDirty: true, shouldValidate: true});

  return (
    <View>
      <TextField
        name="team"
        label={t('fields.team')}
        type="name"
        autoComplete="off"
        optional
      />
      <Row wrap style={styles.suggestions}>
        {listSuggestions(teamNames, text).map(name => (
          <SuggestionChip
            key={name}
            name={name}
            onPress={() => selectTeam(name)}
          />
        ))}
      </Row>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  // The touch areas already keep the lines of chips apart.
  suggestions: {rowGap: 0},
  touchArea: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: 6,
  },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
