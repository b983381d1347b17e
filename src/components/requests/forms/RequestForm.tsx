import { CarPassForm } from './CarPassForm';
import { CleaningForm } from './CleaningForm';
import { GuestPassForm } from './GuestPassForm';
import { ProblemForm } from './ProblemForm';
import type { RequestFormProps } from './RequestFormLayout';
import { SchoolOfficeForm } from './SchoolOfficeForm';
import { TaxiForm } from './TaxiForm';

export function RequestForm(props: RequestFormProps): React.JSX.Element {
  switch (props.type) {
    case 'car_pass':
      return <CarPassForm {...props} />;
    case 'guest_pass':
      return <GuestPassForm {...props} />;
    case 'taxi':
      return <TaxiForm {...props} />;
    case 'cleaning':
      return <CleaningForm {...props} />;
    case 'problem':
    case 'city_problem':
      return <ProblemForm {...props} type={props.type} />;
    case 'certificate':
    case 'application':
    case 'benefit':
      return <SchoolOfficeForm {...props} type={props.type} />;
  }
}
