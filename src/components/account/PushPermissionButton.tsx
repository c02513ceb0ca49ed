import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters';
import { useEnablePush } from '../../hooks/usePush';
import { Button } from '../ui';

/** Shows the system prompt, or else leads to the system settings, where the choice then lies. */
export function PushPermissionButton({ isCompact = false }: { isCompact?: boolean }) {
  const { t } = useTranslation('account');
  const { openSettings } = useAdapters();
  const { canPrompt, enablePush } = useEnablePush();
  return (
    <Button
      label={t(canPrompt ? 'settings.enable' : 'settings.openSystemSettings')}
      variant={isCompact ? 'text' : 'secondary'}
      isCompact={isCompact}
      onPress={canPrompt ? enablePush : openSettings}
    />
  );
}
