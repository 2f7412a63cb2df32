import {createContext, useContext, useState} from 'react';
import {FormProvider} from 'react-hook-form';

const SubmitFormContext = createContext(null);

/** Returns `{form, onlineOnly, fields, setFields}`; `fields` lists the mounted fields in order. */
export function useSubmitFormContext() {
  return useContext(SubmitFormContext);
}

/** Connects the fields among `children` to `form`, the result of useSubmitForm. It draws nothing. */
export function Form({form, onlineOnly = false, children}) {
  const [fields, setFields] = useState([]);
  return (
    <FormProvider {...form}>
      <SubmitFormContext.Provider value={{form, onlineOnly, fields, setFields}}>
        {children}
      </SubmitFormContext.Provider>
    </FormProvider>
  );
}
