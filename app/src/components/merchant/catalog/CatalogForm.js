import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { useCatalogFormActions } from '../../../hooks/merchant/catalog/useCatalogFormActions';
import { Button } from '../../common/controls/Button';
import { IconButton } from '../../common/controls/IconButton';
import { SubmitButton } from '../../common/controls/SubmitButton';
import { Footer } from '../../common/layout/Footer';
import { Header } from '../../common/layout/Header';
import { Row } from '../../common/layout/Row';
import { Screen } from '../../common/layout/Screen';
import { ScrollBody } from '../../common/layout/ScrollBody';

/** The header and actions around the fields of a product or a coupon. A new one has no `item`. */
export function CatalogForm({ itemType, item, form, children }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { submitForm, deleteItem, isSaving, isPublishing } = useCatalogFormActions({
    itemType,
    item,
    form,
  });
  const status = item?.status ?? 'Draft';

  const header = item ? (
    <Header
      title={t(`catalog.${itemType}.edit`)}
      subtitle={t(`catalog.statuses.${status}`)}
      trailing={
        status === 'Draft' && (
          <IconButton
            icon="trash-outline"
            label={t('catalog.deleteDraft')}
            disabled={!isOnline}
            onPress={deleteItem}
          />
        )
      }
    />
  ) : (
    <Header title={t(`catalog.${itemType}.add`)} />
  );

  const saveButtonProps = {
    title: status === 'Draft' ? t('catalog.saveDraft') : t('common.actions.save'),
    isLoading: isSaving,
    onPress: () => submitForm({ shouldPublish: false }),
  };
  const footer = (
    <Footer>
      {status === 'Published' ? (
        <SubmitButton {...saveButtonProps} />
      ) : (
        <Row gap="sm" style={styles.actions}>
          <View style={styles.action}>
            <Button variant="neutral" requiresNetwork {...saveButtonProps} />
          </View>
          <View style={styles.action}>
            <SubmitButton
              title={t('catalog.saveAndPublish')}
              isLoading={isPublishing}
              onPress={() => submitForm({ shouldPublish: true })}
            />
          </View>
        </Row>
      )}
    </Footer>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { alignItems: 'flex-start' }, action: { flex: 1 } });
