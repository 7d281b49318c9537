import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/httpClient';
import { showToast } from '../../utils/toasts';
import { useApiMutation } from '../common/useApiMutation';

/** Requests an SMS code for the `phone` field of `form`, and counts down to the next request. */
export function useSmsCodeRequest(form, purpose) {
  const { t } = useTranslation();
  const [lastRequest, setLastRequest] = useState(null);
  const [nowMs, setNowMs] = useState(Date.now);

  // The interval applies per phone, so a corrected number can request a code at once.
  const isSamePhone = lastRequest?.phone === form.watch('phone');
  const remainingSeconds = isSamePhone
    ? Math.max(0, Math.ceil((lastRequest.resendAtMs - nowMs) / 1000))
    : 0;
  const isCountingDown = remainingSeconds > 0;

  useEffect(() => {
    if (!isCountingDown) return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isCountingDown]);

  const { mutate, isPending } = useApiMutation({
    form,
    mutationFn: (phone) => api.post('/auth/codes', { phone, purpose }, { isAnonymous: true }),
    onSuccess({ resendAfterSeconds }, phone) {
      const sentAtMs = Date.now();
      setNowMs(sentAtMs);
      setLastRequest({ phone, resendAtMs: sentAtMs + resendAfterSeconds * 1000 });
      showToast(t('account.code.sent'));
    },
  });

  async function requestCode() {
    if (!(await form.trigger('phone', { shouldFocus: true }))) return;
    mutate(form.getValues('phone'), { onSuccess: () => form.setFocus('code') });
  }

  return { requestCode, isPending, remainingSeconds };
}
