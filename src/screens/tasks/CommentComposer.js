import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  DiscardGuard,
  ErrorAlert,
  IconButton,
  Row,
  TextBox,
  useAction,
  useIdempotentCreate,
} from '../../components';
import {schemaLimits, useCreateCommentMutation} from '../../services/api';
import {MIN_TOUCH_SIZE} from '../../theme';

export function CommentComposer({taskId}) {
  const {t} = useTranslation('tasks');
  const [text, setText] = useState('');
  const [createComment, {error}] = useCreateCommentMutation();
  const createCommentOnce = useIdempotentCreate(({body}) =>
    createComment({id: taskId, body}),
  );
  const [sendComment, isSending] = useAction(
    async () => {
      await createCommentOnce({body: text});
      // Text that was typed during the request stays.
      setText(currentText => currentText.replace(text, '').trimStart());
    },
    // The alert above the field shows the error.
    {successMessage: t('comments.added'), onError: () => {}},
  );
  const hasText = text.trim() !== '';

  return (
    <>
      <ErrorAlert error={error} />
      <Row align="flex-end">
        <View style={styles.field}>
          <TextBox
            multiline
            aria-label={t('comments.label')}
            placeholder={t('comments.placeholder')}
            maxLength={schemaLimits.CommentInput.body.maxLength}
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label={t('common:actions.send')}
          filled
          onlineOnly
          disabled={!hasText || isSending}
          onPress={sendComment}
        />
      </Row>
      <DiscardGuard enabled={hasText} />
    </>
  );
}

const styles = StyleSheet.create({
  field: {flex: 1},
  input: {minHeight: MIN_TOUCH_SIZE, maxHeight: 120},
});
