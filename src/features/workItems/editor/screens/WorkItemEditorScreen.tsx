import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../shared/navigation/routes';
import { Button, MutationButton, Screen } from '../../../../shared/ui';
import { EditorNotices } from '../components/EditorNotices';
import { FormFields } from '../components/FormFields';
import { LeaveGuard } from '../components/LeaveGuard';
import { useEditorForm } from '../hooks/useEditorForm';
import { useFieldScroll } from '../hooks/useFieldScroll';
import { useSaveForm } from '../hooks/useSaveForm';

export function WorkItemEditorScreen({ route, navigation }: ScreenProps<'WorkItemEditor'>) {
  const { t } = useTranslation(['workItems', 'common']);
  const { project, workItemId, parentId } = route.params;
  const [savedId, setSavedId] = useState<number>();
  const { scrollViewRef, scrollToField, recordFieldOffset } = useFieldScroll();
  const editor = useEditorForm(route.params);
  const { error, save, reload } = useSaveForm(editor, {
    onInvalid: scrollToField,
    onSaved: setSavedId,
  });
  const { sources, draft, setDraft } = editor;

  // Navigates after the render in which `LeaveGuard` sees that the draft is gone.
  useEffect(() => {
    if (savedId === undefined) {
      return;
    }
    if (workItemId) {
      navigation.goBack();
    } else {
      navigation.replace('WorkItemDetail', { project, workItemId: savedId });
    }
  }, [navigation, project, workItemId, savedId]);

  function handleDiscard() {
    setDraft(undefined);
  }

  return (
    <Screen
      title={workItemId ? t('editor.editTitle', { id: workItemId }) : t('newWorkItem')}
      subtitle={parentId ? t('editor.childOf', { id: parentId }) : project}
      headerLeft={<Button variant="text" label={t('common:cancel')} onPress={navigation.goBack} />}
      headerRight={
        <MutationButton
          variant="text"
          label={t('common:save')}
          disabled={!sources.isLoaded || reload.isPending}
          isPending={save.isPending}
          onPress={save.runAction}
        />
      }
    >
      <EditorNotices
        draft={draft}
        error={error}
        isSaving={save.isPending}
        onRetry={save.runAction}
        onReload={reload.runAction}
        onDiscard={handleDiscard}
      />
      <FormFields
        ref={scrollViewRef}
        editor={editor}
        isLocked={save.isPending || reload.isPending}
        onFieldLayout={recordFieldOffset}
      />
      <LeaveGuard hasChanges={draft !== undefined} onDiscard={handleDiscard} />
    </Screen>
  );
}
