import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import useMe from '../../hooks/useMe';
import usePullToRefresh from '../../hooks/usePullToRefresh';
import {canPlanBids} from '../../utils/lots';
import Card from '../Kit/Card';
import Chip from '../Kit/Chip';
import Row from '../Kit/Row';
import SectionTitle from '../Kit/SectionTitle';
import Text from '../Kit/Text';
import BudgetSheet from '../Lots/BudgetSheet';
import LotList from '../Lots/LotList';
import ShowOverview from './ShowOverview';

const ShowCatalogue = ({show, openId, onRefresh}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const planning = canPlanBids(show, useMe());
  const refreshControl = usePullToRefresh(onRefresh);
  const [budgeting, setBudgeting] = useState(false);
  const [onlyPicks, setOnlyPicks] = useState(false);
  const picks = show.items.filter(item => item.called || item.myMaximum);

  const header = (
    <>
      <ShowOverview show={show} />
      {planning && (
        <Card flush>
          <Row
            icon="wallet-outline"
            tone="success"
            title={t('kit.budget.title')}
            subtitle={
              show.budget
                ? t('browse.show.budgetSet', {
                    amount: format.money(show.budget, show.currency),
                  })
                : t('browse.show.budgetHint')
            }
            onPress={() => setBudgeting(true)}
          />
        </Card>
      )}
      <SectionTitle
        title={t('kit.lotCount', {count: show.items.length})}
        action={
          planning &&
          show.items.length > 1 && (
            <Chip
              role="checkbox"
              icon="star"
              tone="warning"
              label={t('browse.show.picks', {total: picks.length})}
              selected={onlyPicks}
              onPress={() => setOnlyPicks(!onlyPicks)}
            />
          )
        }
      />
    </>
  );

  return (
    <>
      <LotList
        show={show}
        items={planning && onlyPicks ? picks : show.items}
        openId={openId}
        header={header}
        refreshControl={refreshControl}
        ListEmptyComponent={
          <Text tone="muted">
            {t(onlyPicks ? 'browse.show.noPicks' : 'browse.show.noLots')}
          </Text>
        }
      />
      <BudgetSheet
        visible={budgeting && planning}
        show={show}
        onClose={() => setBudgeting(false)}
      />
    </>
  );
};

export default ShowCatalogue;
