import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/kit/IconButton';
import { ReportSheet } from '../../components/moderation/ReportSheet';
import { useSignInFlow } from '../../contexts/SignInContext';
import { useUser } from '../../hooks/session';

interface ReportUserButtonProps {
  userId: string;
  name: string;
  variant: 'raised' | 'plain';
}

export function ReportUserButton({
  userId,
  name,
  variant,
}: ReportUserButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { requireSignIn } = useSignInFlow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (useUser()?.id === userId) return null;
  return (
    <>
      <IconButton
        icon={Flag}
        variant={variant}
        label={t('seller.report', { name })}
        onPress={() => requireSignIn(() => setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <ReportSheet targetType="user" targetId={userId} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
