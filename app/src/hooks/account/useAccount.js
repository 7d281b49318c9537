import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { api } from '../../api/httpClient';
import { endSession, setUser } from '../../store/sessionSlice';
import { showToast } from '../../utils/toasts';
import { useApiMutation } from '../common/useApiMutation';

export function useAddRole() {
  const dispatch = useDispatch();
  return useApiMutation({
    mutationFn: (role) => api.post('/me/roles', { role }),
    onSuccess: (user) => dispatch(setUser(user)),
  });
}

export function useChangePassword(form) {
  const { t } = useTranslation();
  return useApiMutation({
    form,
    mutationFn: ({ currentPassword, newPassword }) =>
      api.post('/me/password', { currentPassword, newPassword }),
    onSuccess: () => showToast(t('account.changePassword.done')),
  });
}

export function useDeleteAccount(form) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return useApiMutation({
    form,
    mutationFn: ({ password }) => api.delete('/me', { password }),
    onSuccess() {
      dispatch(endSession());
      showToast(t('account.deleteAccount.done'));
    },
  });
}

/** Refreshes first, because the access token may have expired. */
async function revokeSession(refreshToken) {
  const { accessToken } = await api.post('/auth/refresh', { refreshToken }, { isAnonymous: true });
  const headers = { Authorization: `Bearer ${accessToken}` };
  await api.post('/auth/sign-out', {}, { isAnonymous: true, headers });
}

export function useSignOut() {
  const dispatch = useDispatch();
  const refreshToken = useSelector((state) => state.session.refreshToken);
  return function signOut() {
    dispatch(endSession());
    // Signing out must work offline: the device discards the tokens, which then expire unused.
    revokeSession(refreshToken).catch(() => {});
  };
}
