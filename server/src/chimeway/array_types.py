"""Aliases of NumPy array types."""

from typing import TypeVar

import numpy as np
from numpy.typing import NDArray

BoolArray = NDArray[np.bool_]
ByteArray = NDArray[np.uint8]
Int32Array = NDArray[np.int32]
Int64Array = NDArray[np.int64]
Float32Array = NDArray[np.float32]
Float64Array = NDArray[np.float64]
IntegerArray = Int32Array | Int64Array
Scalar = TypeVar("Scalar", bound=np.generic)
