import { View } from 'react-native';

import { FieldError, Footer, FormError, IconButton, Text, TextInput } from '@/components';
import { useIsOnline } from '@/infrastructure/api/connectivity';
import { createStyleHook, sizes, spacing } from '@/infrastructure/theme';

import { useSaveCommentMutation } from '../../data/commentQueries';
import { useCommentDraft } from '../../data/useCommentDraft';
import { createCommentBodySchema } from '../commentSchema';
import { useCommentsTranslation } from '../useCommentsTranslation';

export function CommentComposer({ nodeId }: { nodeId: string }) {
  const styles = useStyles();
  const t = useCommentsTranslation();
  const isOnline = useIsOnline();
  const [draft, setDraft] = useCommentDraft(nodeId);
  const mutation = useSaveCommentMutation(nodeId, () => setDraft(''));
  const { data: body, error: validationError } = createCommentBodySchema(t).safeParse(draft);

  function sendComment() {
    if (body) mutation.mutate({ body });
  }

  return (
    <Footer>
      <FormError error={mutation.error} />
      {draft.trim() !== '' && <FieldError message={validationError?.issues[0]?.message} />}
      {!isOnline && <Text variant="secondary">{t('offline')}</Text>}
      <View style={styles.composer}>
        <TextInput
          multiline
          aria-label={t('label')}
          placeholder={t('placeholder')}
          value={draft}
          readOnly={mutation.isPending}
          onChangeText={setDraft}
          numberOfLines={draft === '' ? 1 : undefined}
          style={styles.input}
        />
        <IconButton
          isFilled
          icon="send"
          label={t('send')}
          isDisabled={!body || !isOnline || mutation.isPending}
          onPress={sendComment}
        />
      </View>
    </Footer>
  );
}

const useStyles = createStyleHook((colors) => ({
  composer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingVertical: 10,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
