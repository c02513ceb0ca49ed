/** Who runs the service. A release build requires every value; see .env.example. */
export const OPERATOR = {
  name: process.env.EXPO_PUBLIC_OPERATOR_NAME,
  registration: process.env.EXPO_PUBLIC_OPERATOR_REGISTRATION,
  address: process.env.EXPO_PUBLIC_OPERATOR_ADDRESS,
  email: process.env.EXPO_PUBLIC_OPERATOR_EMAIL,
  host: process.env.EXPO_PUBLIC_OPERATOR_HOST,
};
