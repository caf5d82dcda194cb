import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countItems } from '@/cart/cart';
import { Button, FittedText, Row, Stack, Text } from '@/components/ui';
import { useCart, usePricedCart } from '@/contexts/useCart';
import { useFormat } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';

/** The phone's summary of the cart, below the grid. */
export function CartBar(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { cart } = useCart();
  const { totals } = usePricedCart(cart);
  const captionParts = [t('pos.cart.itemCount', { count: countItems(cart) })];
  if (totals?.tax) captionParts.push(t('pos.cart.withTax'));

  return (
    <Row gap="md">
      <Stack flex gap="none">
        <Text variant="caption" tone="muted">
          {joinDetails(captionParts)}
        </Text>
        {totals && (
          <FittedText variant="section" tone="brand">
            {format.money(totals.total)}
          </FittedText>
        )}
      </Stack>
      <Button label={t('pos.cart.view')} onPress={() => navigation.navigate('Cart')} />
    </Row>
  );
}
