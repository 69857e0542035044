import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useTheme} from 'styled-components/native';

// The spinner answers a pull only, and stays away during background refreshes.
const usePullToRefresh = refresh => {
  const {colors} = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = async () => {
    setRefreshing(true);
    try {
      await refresh();
    } finally {
      setRefreshing(false);
    }
  };

  return (
    refresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={onRefresh}
        tintColor={colors.brand}
        colors={[colors.brand]}
        progressBackgroundColor={colors.card}
      />
    )
  );
};

export default usePullToRefresh;
