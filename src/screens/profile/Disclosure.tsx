import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Row from '../../components/layout/Row';
import Touchable from '../../components/Touchable';
import { sizes, spacing } from '../../theme/dimensions';

interface DisclosureProps {
  title: string;
  body: string;
}

const Disclosure = ({ title, body }: DisclosureProps) => {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row justify="space-between" style={styles.heading}>
          <AppText variant="label">{title}</AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
        </Row>
      </Touchable>
      {isExpanded && (
        <AppText color="textSecondary" style={styles.body}>
          {body}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { minHeight: sizes.control, paddingVertical: spacing.sm },
  body: { marginBottom: spacing.md },
});

export default Disclosure;
