import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';

export function useDialer(phoneNumber: string): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({ mutationFn: () => services.openDialer(phoneNumber) });
}
