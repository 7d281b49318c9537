import { PRODUCT_KINDS } from '@milepost/rules/enums';
import { useTranslation } from 'react-i18next';
import { useBrowsingCity } from '../../../hooks/customer/city/useBrowsingCity';
import { Chips } from '../../common/controls/Chips';
import { IconButton } from '../../common/controls/IconButton';
import { SegmentedTabs } from '../../common/controls/SegmentedTabs';
import { SearchField } from '../../common/fields/SearchField';
import { Header } from '../../common/layout/Header';
import { CityButton } from '../city/CityButton';

const SORTS = ['nearest', 'newest'];

/** `onChange` receives the changed properties of `filters`. */
export function OfferListHeader({ filters, onChange }) {
  const { t } = useTranslation();
  const { position } = useBrowsingCity();
  const { kind, sort, isSearching, searchText } = filters;
  const kindOptions = [
    { value: null, label: t('offers.all') },
    ...PRODUCT_KINDS.map((value) => ({ value, label: t(`common.kinds.${value}`) })),
  ];

  return (
    <Header
      title={t('offers.title')}
      trailing={
        <>
          <CityButton />
          <IconButton
            icon={isSearching ? 'close' : 'search'}
            label={isSearching ? t('offers.closeSearch') : t('common.actions.search')}
            onPress={() => onChange({ isSearching: !isSearching, searchText: '' })}
          />
        </>
      }
    >
      {isSearching && (
        <SearchField
          autoFocus={searchText === ''}
          placeholder={t('offers.search')}
          value={searchText}
          onChangeText={(value) => onChange({ searchText: value })}
        />
      )}
      <Chips options={kindOptions} value={kind} onChange={(value) => onChange({ kind: value })} />
      {position && (
        <SegmentedTabs
          options={SORTS.map((value) => ({ value, label: t(`offers.sorts.${value}`) }))}
          value={sort}
          onChange={(value) => onChange({ sort: value })}
        />
      )}
    </Header>
  );
}
