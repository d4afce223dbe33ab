import { useSelector } from 'react-redux';
import { SignIn } from '../src/components/account/SignIn.js';
import { SigningOut } from '../src/components/account/SigningOut.js';
import { StoreFailure } from '../src/components/account/StoreFailure.js';

export default function SignInRoute() {
  const status = useSelector((state) => state.account.status);
  if (status === 'signingOut') return <SigningOut />;
  if (status === 'storeFailed') return <StoreFailure />;
  return <SignIn />;
}
