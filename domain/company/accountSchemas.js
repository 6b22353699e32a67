import { object, string } from 'yup';
import { emailSchema } from '../common/fields.js';

export const passwordResetSchema = object({ email: emailSchema.required('Enter your email') });

export const signInSchema = passwordResetSchema.shape({ password: string().required('Enter your password') });
