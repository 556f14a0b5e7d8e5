import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RichText } from '../../../../shared/richText';
import { spacing, typography } from '../../../../shared/theme';
import { FormField, Tabs, Text, TextInput } from '../../../../shared/ui';
import { useMentionNames } from '../../../people';
import {
  serializeRichText,
  toRichTextInput,
  type RichTextFormat,
  type RichTextInput,
} from '../richText/richTextInput';

interface RichTextControlProps {
  project: string;
  label: string;
  /** The saved value, in `format`. */
  content: string;
  format: RichTextFormat;
  /** Undefined while the text is as it was saved. */
  value: RichTextInput | undefined;
  error?: string;
  onChange: (value: RichTextInput | undefined) => void;
}

/** A hook of its own, so that the conversion runs once for `content` and not on each keystroke. */
function useInitialInput(project: string, content: string, format: RichTextFormat) {
  const getMentionName = useMentionNames(project, content);
  return toRichTextInput(content, format, getMentionName);
}

function Preview({ input }: { input: RichTextInput }) {
  const { t } = useTranslation('workItems');
  const html = serializeRichText(input, 'html');

  return (
    <View style={styles.page}>
      {html ? (
        <RichText format="html" content={html} />
      ) : (
        <Text color="mutedText">{t('editor.nothingToPreview')}</Text>
      )}
    </View>
  );
}

/** Edits a multiline field as Markdown, whichever format it is saved in. */
export function RichTextControl(props: RichTextControlProps) {
  const { project, label, content, format, value, error, onChange } = props;
  const { t } = useTranslation('workItems');
  const [mode, setMode] = useState<'write' | 'preview'>('write');
  const [isFocused, setIsFocused] = useState(false);
  const initialInput = useInitialInput(project, content, format);
  const input = value ?? initialInput;
  const dropsFonts = value !== undefined && format === 'html' && content.includes('font-family');

  return (
    <FormField
      label={label}
      hint={dropsFonts ? t('editor.fontsHint') : undefined}
      error={error}
      isFocused={isFocused && mode === 'write'}
    >
      <View style={styles.container}>
        <Tabs
          tabs={[
            { value: 'write', label: t('editor.write') },
            { value: 'preview', label: t('editor.preview') },
          ]}
          value={mode}
          onChange={setMode}
        />
        {mode === 'preview' ? (
          <Preview input={input} />
        ) : (
          <TextInput
            multiline
            aria-label={label}
            placeholder={t('editor.markdownPlaceholder')}
            value={input.text}
            style={[styles.page, styles.input]}
            onChangeText={text =>
              onChange(text === initialInput.text ? undefined : { ...input, text })
            }
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
        )}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  page: {
    minHeight: 132,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  // The height limit keeps the cursor above the keyboard in a long text.
  input: {
    flex: undefined,
    maxHeight: 260,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
