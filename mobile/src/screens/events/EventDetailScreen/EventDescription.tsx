import { paragraphsOf } from '@arengo/contract/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components';
import { styles } from './styles';

export function EventDescription({
  text,
}: {
  text: string;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!text) return null;
  return (
    <View style={styles.description}>
      <Text role="heading" variant="subheading" color="primary">
        {t('events.about')}
      </Text>
      {paragraphsOf(text).map((paragraph, index) => (
        <Text key={index} color="textSoft" selectable>
          {paragraph}
        </Text>
      ))}
    </View>
  );
}
