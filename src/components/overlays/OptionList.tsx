import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme/dimensions';
import { normalizeForSearch } from '../../utils/typedInput';
import AppText from '../AppText';
import Input from '../form/Input';
import Icon from '../Icon';
import Row from '../layout/Row';
import type { Option } from '../SegmentedControl';
import SelectionMark from '../SelectionMark';
import Touchable from '../Touchable';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 12;

export interface OptionListProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onSelect(value: Value): void;
}

const OptionList = <Value extends string>({
  options,
  value,
  onSelect,
}: OptionListProps<Value>) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = options.filter(option =>
    normalizeForSearch(option.label).includes(normalizeForSearch(searchText)),
  );

  return (
    <>
      {options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && (
        <Input
          aria-label={t('common.search')}
          placeholder={t('common.search')}
          prefix={<Icon name="magnify" />}
          returnKeyType="search"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {matches.length === 0 && (
        <AppText color="textSecondary">{t('common.noMatches')}</AppText>
      )}
      <View role="radiogroup">
        {matches.map(option => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onSelect(option.value)}
          >
            <Row justify="space-between" style={styles.option}>
              <AppText variant="input">{option.label}</AppText>
              <SelectionMark role="radio" isSelected={option.value === value} />
            </Row>
          </Touchable>
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  option: { minHeight: sizes.control },
});

export default OptionList;
