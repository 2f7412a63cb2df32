import {useTranslation} from 'react-i18next';
import {useFormContext, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {matchesSearch, Row, TextButton, TextField} from '../../components';
import {useListTeamsQuery} from '../../services/api';

const MAX_SUGGESTION_COUNT = 4;

/** A team is free text, so the names in use are offered to keep one spelling of each. */
export function TeamField() {
  const {t} = useTranslation('people');
  const {setValue} = useFormContext();
  const text = useWatch({name: 'team'});
  const names = useListTeamsQuery().data?.items.map(team => team.name) ?? [];
  const suggestions = names.includes(text)
    ? []
    : names
        .filter(name => matchesSearch(name, text))
        .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <View>
      <TextField name="team" label={t('fields.team')} type="name" optional />
      <Row gap="lg" wrap style={styles.suggestions}>
        {suggestions.map(name => (
          <TextButton
            key={name}
            label={name}
            accessibilityLabel={t('form.useTeam', {name})}
            onPress={() =>
              setValue('team', name, {shouldDirty: true, shouldValidate: true})
            }
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({suggestions: {rowGap: 0}});
