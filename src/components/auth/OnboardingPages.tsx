import { useTranslation } from 'react-i18next';

import { Checkbox, FeatureList, WelcomePage } from '../ui';

export function ExplorePage() {
  const { t } = useTranslation('onboarding');
  const text = t('explore', { returnObjects: true });
  return (
    <WelcomePage headline={text.headline} accentHeadline={text.accentHeadline} artworkIcon="help">
      <FeatureList
        features={[
          { icon: 'gesture-tap', ...text.parcel },
          { icon: 'chart-line', ...text.data },
          { icon: 'account-search-outline', ...text.owner },
        ]}
      />
    </WelcomePage>
  );
}

export function RequestPage() {
  const { t } = useTranslation('onboarding');
  const text = t('request', { returnObjects: true });
  return (
    <WelcomePage
      headline={text.headline}
      accentHeadline={text.accentHeadline}
      artworkIcon="file-sign"
    >
      <FeatureList
        features={[
          { icon: 'file-document-check-outline', ...text.form },
          { icon: 'bank-outline', ...text.office },
          { icon: 'email-lock-outline', ...text.reply },
          { icon: 'gift-outline', ...text.credit },
        ]}
      />
    </WelcomePage>
  );
}

type RulesPageProps = { isChecked: boolean; onChange: (isChecked: boolean) => void };

export function RulesPage({ isChecked, onChange }: RulesPageProps) {
  const { t } = useTranslation('onboarding');
  const text = t('rules', { returnObjects: true });
  return (
    <WelcomePage
      headline={text.headline}
      accentHeadline={text.accentHeadline}
      footer={<Checkbox label={t('acknowledgement')} isChecked={isChecked} onChange={onChange} />}
    >
      <FeatureList
        features={[
          { icon: 'scale-balance', ...text.limits },
          { icon: 'cancel', ...text.canvassing },
          { icon: 'currency-eur-off', ...text.freeRoute },
          { icon: 'bank-off-outline', ...text.independence },
        ]}
      />
    </WelcomePage>
  );
}
