import { useCenters } from '@/hooks/session/useCenters';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useGetCentersQuery } from '@/services/entities/centers';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { centerSelected, selectActiveCenter } from '@/store/sessionSlice';

export function useCenterPicker() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const centers = useCenters();
  const activeCenterId = useAppSelector(selectActiveCenter)?.id;
  const { refetch, isFetching } = useGetCentersQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });

  function selectCenter(centerId: string) {
    if (centerId === activeCenterId) navigation.goBack();
    else dispatch(centerSelected(centerId));
  }

  return { centers, activeCenterId, selectCenter, refresh: refetch, isRefreshing: isFetching };
}
