import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { IllustratedMessage } from '../../ui/illustrated-message';
import { Screen } from '../../ui/screen';
import { createThemedStyles, layout, radius } from '../../ui/theme';
import { useDocumentTitle } from '../../ui/use-document-title';
import { useReducedMotion } from '../../ui/use-reduced-motion';
import { SwitchAccountButton } from '../account/switch-account-button';
import { PetFigure } from '../pet/pet-figure';
import { PlateIllustration } from './plate-illustration';

const CARDS = [
  {
    titleKey: 'tutorial.photo.title',
    messageKey: 'tutorial.photo.message',
    illustration: <PlateIllustration />,
  },
  {
    titleKey: 'tutorial.estimates.title',
    messageKey: 'common.disclaimer',
    illustration: <Icon source={Sparkles} color="primary" size={112} />,
  },
  {
    titleKey: 'tutorial.afterEating.title',
    messageKey: 'tutorial.afterEating.message',
    illustration: <PetFigure size={190} />,
  },
] as const;

function openGoalSetup(): void {
  router.navigate('/goal-setup');
}

export function TutorialScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [cardWidth, setCardWidth] = useState(0);
  const [cardIndex, setCardIndex] = useState(0);
  const isLastCard = cardIndex === CARDS.length - 1;
  useDocumentTitle(t('tutorial.title'));

  function showNextCard(): void {
    pagerRef.current?.scrollTo({ x: (cardIndex + 1) * cardWidth, animated: !isMotionReduced });
  }

  return (
    <Screen
      header={
        <View style={layout.spread}>
          <SwitchAccountButton />
          <Button label={t('tutorial.skip')} variant="plain" onPress={openGoalSetup} />
        </View>
      }
      footer={
        <Button
          label={t(isLastCard ? 'tutorial.finish' : 'tutorial.next')}
          onPress={isLastCard ? openGoalSetup : showNextCard}
        />
      }
    >
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onLayout={({ nativeEvent }) => setCardWidth(nativeEvent.layout.width || cardWidth)}
        onScroll={({ nativeEvent }) => setCardIndex(Math.round(nativeEvent.contentOffset.x / cardWidth))}
      >
        {cardWidth > 0 &&
          CARDS.map(({ titleKey, messageKey, illustration }, index) => (
            <View
              key={titleKey}
              aria-hidden={index !== cardIndex}
              style={[styles.card, { width: cardWidth }]}
            >
              <IllustratedMessage title={t(titleKey)} message={t(messageKey)}>
                {illustration}
              </IllustratedMessage>
            </View>
          ))}
      </ScrollView>
      <View
        accessible
        role="img"
        aria-label={t('tutorial.position', { step: cardIndex + 1, stepCount: CARDS.length })}
        style={[layout.row, layout.center]}
      >
        {CARDS.map(({ titleKey }, index) => (
          <View key={titleKey} style={[styles.dot, index === cardIndex && styles.currentDot]} />
        ))}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexGrow: 1 },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.outline },
  currentDot: { width: 24, backgroundColor: colors.primary },
}));
