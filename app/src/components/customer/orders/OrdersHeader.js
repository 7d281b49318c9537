import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../common/controls/IconButton';
import { SegmentedTabs } from '../../common/controls/SegmentedTabs';
import { SearchField } from '../../common/fields/SearchField';
import { Header } from '../../common/layout/Header';

const STATUS_TABS = ['Pending', 'Accepted', 'Completed', 'Cancelled'];

export function OrdersHeader({ tab, onTabChange, counts, searchText, onSearchTextChange }) {
  const { t } = useTranslation();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const tabOptions = [
    { value: 'All', label: t('orders.all') },
    ...STATUS_TABS.map((status) => ({
      value: status,
      label: t(`common.orderStatuses.${status}`),
      count: counts?.[status],
    })),
  ];

  function toggleSearch() {
    setIsSearchOpen(!isSearchOpen);
    onSearchTextChange('');
  }

  return (
    <Header
      isRoot
      title={t('orders.title')}
      subtitle={t('orders.subtitle')}
      trailing={
        <IconButton
          icon={isSearchOpen ? 'close' : 'search'}
          label={isSearchOpen ? t('orders.search.close') : t('orders.search.open')}
          onPress={toggleSearch}
        />
      }
    >
      {isSearchOpen && (
        <SearchField
          autoFocus
          value={searchText}
          onChangeText={onSearchTextChange}
          placeholder={t('orders.search.placeholder')}
        />
      )}
      <SegmentedTabs options={tabOptions} value={tab} onChange={onTabChange} />
    </Header>
  );
}
