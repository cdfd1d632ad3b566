import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import Icon from '../../components/Icon.js';
import IconSquare from '../../components/IconSquare.js';
import Typography from '../../components/Typography.js';

export default function BalanceCard({ points, caption, onPress }) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconSquare iconName="star" tone="warning" size={52} />
      <View style={styles.text}>
        <Typography variant="figure">{t('chores.pointCount', { count: points })}</Typography>
        <Typography variant="secondary" tone="muted" numberOfLines={2}>
          {caption}
        </Typography>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center' }, text: { flex: 1 } });
