import { useDispatch } from 'react-redux';
import { api } from '../../api/httpClient';
import { setSession } from '../../store/sessionSlice';
import { hideToast } from '../../utils/toasts';
import { useApiMutation } from '../common/useApiMutation';

const ANONYMOUS = { isAnonymous: true };

/** Runs `requestSession`, and signs in with the session that it resolves to. */
function useSessionMutation(form, requestSession) {
  const dispatch = useDispatch();
  return useApiMutation({
    form,
    mutationFn: requestSession,
    onSuccess(session) {
      hideToast();
      dispatch(setSession(session));
    },
  });
}

export function useSignIn(form) {
  return useSessionMutation(form, (credentials) =>
    api.post('/auth/sign-in', credentials, ANONYMOUS),
  );
}

export function useRegister(form, role) {
  return useSessionMutation(form, (values) =>
    api.post('/auth/register', { ...values, role }, ANONYMOUS),
  );
}

export function useResetPassword(form) {
  return useSessionMutation(form, async ({ phone, code, password }) => {
    await api.post('/auth/reset-password', { phone, code, password }, ANONYMOUS);
    return api.post('/auth/sign-in', { phone, password }, ANONYMOUS);
  });
}
