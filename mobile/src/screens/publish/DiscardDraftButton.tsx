import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/kit/IconButton';
import { useHasFormDraft } from '../../hooks/listingForm';
import { deleteFormDraft } from '../../services/listingForm/formDrafts';

interface DiscardDraftButtonProps {
  formId: string;
  isEdit: boolean;
  disabled: boolean;
}

export function DiscardDraftButton({
  formId,
  isEdit,
  disabled,
}: DiscardDraftButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!useHasFormDraft(formId)) return null;

  const label = t(isEdit ? 'publish.discardChanges' : 'publish.discardDraft');
  return (
    <>
      <IconButton
        icon={isEdit ? Undo2 : Trash}
        label={label}
        disabled={disabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={label}
          body={t(isEdit ? 'publish.discardChangesBody' : 'publish.discardDraftBody')}
          confirmLabel={t('publish.discardConfirm')}
          onConfirm={() => deleteFormDraft(formId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
