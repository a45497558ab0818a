import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/kit/Button';
import { Callout } from '../../components/kit/Callout';
import { Column } from '../../components/kit/Layout';
import { ReportSheet } from '../../components/moderation/ReportSheet';
import { useSignInFlow } from '../../contexts/SignInContext';

export function SafetyAdvice({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation();
  const { requireSignIn } = useSignInFlow();
  const [isReporting, setIsReporting] = useState(false);
  return (
    <Column $gap="xs">
      <Callout icon={ShieldCheck} text={t('listing.paymentAdvice')} />
      <Button
        label={t('listing.report')}
        icon={Flag}
        variant="plain"
        size="compact"
        onPress={() => requireSignIn(() => setIsReporting(true))}
      />
      {isReporting && (
        <ReportSheet
          targetType="listing"
          targetId={listingId}
          onClose={() => setIsReporting(false)}
        />
      )}
    </Column>
  );
}
