import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { SparkBars } from '@/components/charts';
import { FigureChange } from '@/components/reports/FigureChange';
import { HeadlineFigure } from '@/components/reports/HeadlineFigure';
import {
  Card,
  FittedText,
  GradientCard,
  Grid,
  Icon,
  IconTile,
  Row,
  Stack,
  Text,
} from '@/components/ui';
import { useFormat } from '@/i18n';
import { REPORT_ICONS, REPORT_ROUTES } from '@/reports/definition';
import { formatBucket } from '@/reports/periodLabels';
import { useIsWideLayout } from '@/theme';

type Overview = Schemas['OverviewReport'];

const TILES = [
  { report: 'profit', figure: 'netProfit', tone: 'success' },
  { report: 'cashflow', figure: 'closingBalance', tone: 'info' },
  { report: 'doctor-fees', figure: 'closingPayable', tone: 'clinic' },
  { report: 'stock', figure: 'closingValue', tone: 'hotel' },
] as const;

const SPARK_HEIGHTS = { phone: 52, wide: 112 };

function SalesCard({ overview }: { overview: Overview }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const [touchedIndex, setTouchedIndex] = useState(Infinity);
  const { interval, points } = overview.trend;
  const selectedIndex = Math.min(touchedIndex, points.length - 1);
  const point = points[selectedIndex];

  return (
    <GradientCard gap="sm">
      <HeadlineFigure
        figure="netSales"
        report={overview}
        icon="chevron-forward"
        onPress={() => navigation.navigate('SalesReport')}
      />
      {point && points.length > 1 && (
        <>
          <SparkBars
            label={t('reports.overview.trend')}
            values={points.map(({ value }) => value)}
            selectedIndex={selectedIndex}
            height={SPARK_HEIGHTS[isWide ? 'wide' : 'phone']}
            onSelect={setTouchedIndex}
          />
          <Text variant="caption" tone="muted">
            {`${formatBucket(format, point, interval)} · ${format.money(point.value)}`}
          </Text>
        </>
      )}
    </GradientCard>
  );
}

/** The headline figure of each report, which opens it. */
export function OverviewFigures({ overview }: { overview: Overview }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  return (
    <Grid columns={1} wideColumns={2}>
      <SalesCard overview={overview} />
      <Grid>
        {TILES.map(({ report, figure, tone }) => (
          <Card
            key={report}
            grow
            gap="sm"
            onPress={() => navigation.navigate(REPORT_ROUTES[report])}
          >
            <Row wrap gap="xs" justify="space-between">
              <IconTile icon={REPORT_ICONS[report]} tone={tone} size={32} />
              <FigureChange figure={figure} report={overview} />
            </Row>
            <Stack gap="none">
              <Row gap="xs">
                <Text variant="caption" tone="muted" style={{ flexShrink: 1 }}>
                  {t(`reports.overview.figures.${figure}`)}
                </Text>
                <Icon name="chevron-forward" size={12} tone="muted" />
              </Row>
              <FittedText
                variant="section"
                tone={overview.totals[figure] < 0 ? 'error' : 'default'}
              >
                {format.money(overview.totals[figure])}
              </FittedText>
            </Stack>
          </Card>
        ))}
      </Grid>
    </Grid>
  );
}
