export function CardFormView() {
  return null;
}
