import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from './Button.js';
import { Column } from './Layout.js';
import { SearchField } from './SearchField.js';
import { OptionRow } from './Selection.js';
import { Sheet } from './Sheet.js';
import { MutedText } from './Text.js';
import { matchesSearch } from '../../domain/text.js';
import { colors, radii, spacing } from '../styles/index.js';
import { toggleItem } from '../utils/collections.js';

function SearchableOptions({ options, searchLabel, renderOption }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
      <BottomSheetFlatList
        data={options.filter((option) => !query || matchesSearch(option.searchTerms, query))}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<MutedText align="center">{t('common.noMatches')}</MutedText>}
        style={styles.options}
      />
    </>
  );
}

/**
 * Picks one of `options` ({ value, label, detail?, leading? }), or several when `value` is an
 * array. With a `searchLabel`, the list is searched by each option's `searchTerms`.
 */
export function PickerSheet({ options, value, onChange, searchLabel, children, ...sheetProps }) {
  const { t } = useTranslation();
  const { close } = sheetProps.disclosure;
  const isMultiple = Array.isArray(value);

  function selectOption(option) {
    if (isMultiple) return onChange(toggleItem(value, option.value));
    onChange(option.value);
    close();
  }

  function renderOption(option) {
    const isChecked = isMultiple ? value.includes(option.value) : value === option.value;
    return (
      <OptionRow
        key={option.value}
        title={option.label}
        detail={option.detail}
        leading={option.leading}
        isChecked={isChecked}
        role={isMultiple ? 'checkbox' : 'radio'}
        onPress={() => selectOption(option)}
        style={[styles.option, isChecked && styles.checkedOption]}
      />
    );
  }

  return (
    <Sheet isTall={Boolean(searchLabel)} {...sheetProps}>
      {children}
      {searchLabel ? (
        <SearchableOptions
          options={options}
          searchLabel={searchLabel}
          renderOption={renderOption}
        />
      ) : (
        <Column gap={null} style={styles.options}>
          {options.map(renderOption)}
        </Column>
      )}
      {isMultiple && <Button label={t('common.done')} onPress={close} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -spacing.sm },
  option: { minHeight: 48, marginVertical: 1, padding: spacing.sm, borderRadius: radii.control },
  checkedOption: { backgroundColor: colors.tint },
});
