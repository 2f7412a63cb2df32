import {useTranslation} from 'react-i18next';

import {
  FormSheet,
  ListItem,
  ListSection,
  OptionSheet,
  TextField,
  useAction,
  useSheet,
} from '../../components';
import {LANGUAGES, LANGUAGE_NAMES} from '../../i18n/languages';
import {schemaLimits, useUpdateProfileMutation} from '../../services/api';
import {useSession, useSessionActions} from '../../store';

const LANGUAGE_OPTIONS = LANGUAGES.map(language => ({
  value: language,
  label: LANGUAGE_NAMES[language],
}));

export function ProfileSection({onChangePassword}) {
  const {t} = useTranslation('settings');
  const {displayName, email, language} = useSession().user;
  const {refreshSession} = useSessionActions();
  const [updateProfile] = useUpdateProfileMutation();
  const nameSheet = useSheet();
  const languageSheet = useSheet();

  async function saveProfile(changes) {
    await updateProfile({body: {displayName, language, ...changes}}).unwrap();
    await refreshSession();
  }
  const [saveLanguage] = useAction(value => saveProfile({language: value}));

  return (
    <>
      <ListSection title={t('profile.title')}>
        <ListItem
          icon="user"
          title={t('profile.name')}
          subtitle={displayName}
          onPress={nameSheet.open}
        />
        <ListItem icon="mail" title={t('auth:fields.email')} subtitle={email} />
        <ListItem
          icon="globe"
          title={t('profile.language')}
          value={LANGUAGE_NAMES[language]}
          chevron
          onPress={languageSheet.open}
          onlineOnly
        />
        <ListItem
          icon="lock"
          title={t('password.title')}
          onPress={onChangePassword}
          onlineOnly
        />
      </ListSection>
      <FormSheet
        {...nameSheet.props}
        title={t('profile.changeName')}
        submitLabel={t('common:actions.save')}
        defaultValues={{displayName}}
        limits={schemaLimits.ProfileInput}
        onSubmit={saveProfile}
        successMessage={t('profile.nameSaved')}>
        <TextField
          name="displayName"
          type="name"
          autoComplete="name"
          autoFocus
          label={t('auth:fields.name')}
        />
      </FormSheet>
      <OptionSheet
        {...languageSheet.props}
        title={t('profile.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onSelect={saveLanguage}
      />
    </>
  );
}
