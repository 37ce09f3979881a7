import { CancellationError, type OperationOptions } from "../../../core/operation";
import { useInvalidateRides } from "../../../hooks/useInvalidateRides";
import { useOperation, type Operation } from "../../../hooks/useOperation";
import { useServices } from "../../../hooks/useServices";
import type { InputFile } from "../../../ports/FileExchange";
import type { ServiceContext } from "../../../services/serviceContext";

/** Lets the rider pick a file, and runs a service that adds rides from it. Closing the picker cancels. */
export function useRideFileOperation<Result>(
  addRides: (context: ServiceContext, file: InputFile, options: OperationOptions) => Promise<Result>,
): Operation<void, Result> {
  const services = useServices();
  const invalidateRides = useInvalidateRides();
  return useOperation(async (options) => {
    const file = await services.fileExchange.pickFile();
    if (!file) throw new CancellationError("The file picker returned no file");
    try {
      return await addRides(services, file, options);
    } finally {
      void invalidateRides();
      await file.close();
    }
  });
}
