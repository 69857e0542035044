import {mutedWord} from '@dallal/rules/fields';
import {LIMITS} from '@dallal/rules/limits';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Label} from '../../assets/css/Kit/Controls.styles';
import {WordPill} from '../../assets/css/MutedWords.styles';
import useToast from '../../hooks/useToast';
import {
  useMutedWordsQuery,
  useSaveMutedWordsMutation,
} from '../../store/api/moderation';
import Button from '../Kit/Button';
import Card from '../Kit/Card';
import EmptyState from '../Kit/EmptyState';
import IconButton from '../Kit/IconButton';
import QueryState from '../Kit/QueryState';
import Screen from '../Kit/Screen';
import Stack from '../Kit/Stack';
import TextField from '../Kit/TextField';

const wordForm = z.object({word: mutedWord});

const WordList = ({words}) => {
  const {t} = useTranslation();
  const toast = useToast();
  const [saveWords, {isLoading}] = useSaveMutedWordsMutation();
  const {control, handleSubmit, reset, setError} = useForm({
    resolver: zodResolver(wordForm),
    defaultValues: {word: ''},
  });

  const add = handleSubmit(async ({word}) => {
    const {error} = await saveWords([...new Set([word, ...words])]);
    if (!error) {
      reset();
    } else if (error.fields?.words) {
      setError('word', {message: error.fields.words});
    } else {
      toast.refusal(error);
    }
  });
  const remove = word =>
    saveWords(words.filter(other => other !== word))
      .unwrap()
      .catch(toast.refusal);

  return (
    <>
      <Card>
        <TextField
          control={control}
          name="word"
          label={t('me.muted.field')}
          hint={t('me.muted.hint')}
          limit={LIMITS.mutedWord}
          autoCapitalize="none"
          autoCorrect={false}
          submitBehavior="submit"
          onSubmitEditing={add}
        />
        <Button
          icon="add"
          label={t('me.muted.add')}
          disabled={isLoading}
          onPress={add}
        />
      </Card>
      {words.length === 0 ? (
        <EmptyState
          icon="chatbox-ellipses-outline"
          title={t('me.muted.empty')}
          message={t('me.muted.emptyHint')}
        />
      ) : (
        <Card title={t('me.muted.count', {count: words.length})}>
          <Stack row wrap gap={2}>
            {words.map(word => (
              <WordPill key={word}>
                <Label>{word}</Label>
                <IconButton
                  icon="close"
                  size={18}
                  tone="muted"
                  label={t('me.muted.remove', {word})}
                  onPress={() => remove(word)}
                />
              </WordPill>
            ))}
          </Stack>
        </Card>
      )}
    </>
  );
};

const MutedWords = () => {
  const {t} = useTranslation();
  const query = useMutedWordsQuery();
  return (
    <Screen scroll title={t('me.muted.title')}>
      <QueryState query={query} skeleton="rows">
        {words => <WordList words={words} />}
      </QueryState>
    </Screen>
  );
};

export default MutedWords;
