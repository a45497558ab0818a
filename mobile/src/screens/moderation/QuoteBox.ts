import { styled } from 'styled-components/native';

/** Sets what a user wrote apart from the app's own text. */
export const QuoteBox = styled.View`
  gap: ${({ theme }) => theme.space.xs}px;
  padding: 12px;
  border-radius: ${({ theme }) => theme.radius.field}px;
  background-color: ${({ theme }) => theme.colors.field};
  box-shadow: ${({ theme }) => theme.shadows.sunken};
`;
