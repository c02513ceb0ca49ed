import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useAdapters } from '../adapters';
import { ExplorePage, RequestPage, RulesPage } from '../components/auth/OnboardingPages';
import { Button, PageDots, WelcomeLayout } from '../components/ui';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useSettingsStore } from '../stores/settings';

export function OnboardingScreen() {
  const { t } = useTranslation(['onboarding', 'common']);
  const { haptics } = useAdapters();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const acknowledgeRules = useSettingsStore((state) => state.acknowledgeRules);
  const pagerRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const [isChecked, setIsChecked] = useState(false);

  function toggleCheck(value: boolean) {
    haptics.playSelection();
    setIsChecked(value);
  }

  function scrollToPage(index: number) {
    pagerRef.current?.scrollTo({ x: index * width, animated: !isMotionReduced });
  }

  useAndroidBack(pageIndex > 0, () => scrollToPage(pageIndex - 1));

  const pages = [
    <ExplorePage key="explore" />,
    <RequestPage key="request" />,
    <RulesPage key="rules" isChecked={isChecked} onChange={toggleCheck} />,
  ];
  const lastIndex = pages.length - 1;
  const isLastPage = pageIndex === lastIndex;

  return (
    <WelcomeLayout
      action={
        !isLastPage && (
          <Button
            label={t('skip')}
            variant="text"
            isCompact
            onPress={() => scrollToPage(lastIndex)}
          />
        )
      }
      footer={
        <>
          {isLastPage ? (
            <Button
              label={t('common:continue')}
              isDisabled={!isChecked}
              onPress={acknowledgeRules}
            />
          ) : (
            <Button label={t('next')} onPress={() => scrollToPage(pageIndex + 1)} />
          )}
          <PageDots
            label={t('progress', { page: pageIndex + 1, total: pages.length })}
            pageCount={pages.length}
            pageIndex={pageIndex}
          />
        </>
      }
    >
      <ScrollView
        ref={pagerRef}
        testID="onboarding-pager"
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {pages.map((page, index) => (
          <View key={page.key} aria-hidden={index !== pageIndex} style={{ width, height: '100%' }}>
            {page}
          </View>
        ))}
      </ScrollView>
    </WelcomeLayout>
  );
}
