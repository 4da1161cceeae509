import { Camera, type PermissionResponse, PermissionStatus } from 'expo-camera'
import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { AppState } from 'react-native'

export type CameraAccess = 'idle' | 'granted' | 'denied'

async function askOnce(): Promise<PermissionResponse> {
  const permission = await Camera.getCameraPermissionsAsync()
  const wasNeverAsked = permission.status === PermissionStatus.UNDETERMINED
  return wasNeverAsked ? Camera.requestCameraPermissionsAsync() : permission
}

/** Idle unless the screen has focus. Permission is read again on return from settings. */
export function useCameraAccess(): CameraAccess {
  const [access, setAccess] = useState<CameraAccess>('idle')
  useFocusEffect(
    useCallback(() => {
      let hasFocus = true
      const show = async (permission: Promise<PermissionResponse>): Promise<void> => {
        const isGranted = await permission.then(({ granted }) => granted).catch(() => false)
        if (hasFocus) setAccess(isGranted ? 'granted' : 'denied')
      }
      void show(askOnce())
      const returns = AppState.addEventListener('change', (state) => {
        if (state === 'active') void show(Camera.getCameraPermissionsAsync())
      })
      return () => {
        hasFocus = false
        returns.remove()
        setAccess('idle')
      }
    }, []),
  )
  return access
}
