import { useStoreDispatch } from '@/store/hooks';
import { toastShown, type ToastMessage } from '@/store/toast.slice';

export function useToast(): (
  text: string,
  tone?: ToastMessage['tone'],
) => void {
  const dispatch = useStoreDispatch();
  return (text, tone = 'success') => dispatch(toastShown({ text, tone }));
}
